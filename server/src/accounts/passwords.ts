// The library's defaults are argon2id with OWASP's parameters.
export { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
