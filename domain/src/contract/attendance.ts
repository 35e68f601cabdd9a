export const attendanceContract = {};
