import bcrypt from 'bcryptjs';

const COST = 11;

export function hash(password: string): string {
  return bcrypt.hashSync(password, COST);
}

/** With no hash it takes as long and fails, so timing does not tell which emails have accounts. */
export function verify({
  password,
  passwordHash,
}: {
  password: string;
  passwordHash: string | null;
}): boolean {
  return (
    bcrypt.compareSync(password, passwordHash ?? `$2b$${COST}$${'.'.repeat(53)}`) &&
    !bcrypt.truncates(password)
  );
}
