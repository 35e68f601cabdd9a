import type { Handler } from '../handler';

export const attendanceHandlers: Handler[] = [];
