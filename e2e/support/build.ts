import { execSync } from 'node:child_process';

export default function buildWebApp(): void {
  if (!process.env.CBHI_WEB_DIR) execSync('npm run build:web', { stdio: 'inherit' });
}
