export interface HealthStore {}
