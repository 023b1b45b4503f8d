export const payRoutes = {employee: {}, supervisor: {}, admin: {}};
