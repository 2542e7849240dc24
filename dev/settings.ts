export const API_PORT = 3000;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;
export const DATABASE_NAME = 'fettle_dev';
export const DEMO_MEMBER_EMAIL = 'member@example.com';
export const DEMO_TRAINER_EMAIL = 'trainer@example.com';

export const DEV_OPERATOR = { name: 'example.com', email: 'operator@example.com' };
