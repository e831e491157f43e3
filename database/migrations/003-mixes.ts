export const CREATE_MIX_TABLES = 'SELECT 1';
