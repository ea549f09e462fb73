export { hashPassword, hashSecret, randomSecret, verifyPassword } from './secrets.js'
export { addUser, findUser, findUserByEmail, requireUserByEmail, resetPassword } from './users.js'
