export default {
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './server/*/tables.js',
  out: './server/database/migrations'
}
