export interface PoseCamera {}
