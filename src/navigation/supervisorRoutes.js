export const supervisorRoutes = {};
