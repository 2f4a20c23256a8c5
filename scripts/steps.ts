import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';

type Options = { env?: Record<string, string> /** Shows the output even on success. */; isLoud?: boolean };

/** Runs a command, says how long it took, and ends the script if it fails. */
export async function step(title: string, command: string, { env, isLoud }: Options = {}): Promise<void> {
  const started = Date.now();
  console.log(`• ${title}`);
  const child = spawn(command, {
    shell: true,
    env: { ...process.env, ...env },
    stdio: ['ignore', isLoud ? 'inherit' : 'pipe', isLoud ? 'inherit' : 'pipe'],
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  if (code !== 0) {
    console.error(`${Buffer.concat(output)}\n✗ ${title} failed: ${command}`);
    process.exit(1);
  }
  console.log(`✓ ${title} (${Math.round((Date.now() - started) / 1000)} s)`);
}

/** Skips a step while its input files are as they were when it last wrote `stamp`. */
export async function stepIfChanged(
  title: string,
  command: string,
  inputs: string[],
  stamp: string,
): Promise<void> {
  const digest = createHash('sha1');
  for (const file of globSync(inputs).sort()) {
    if (statSync(file).isFile() && !/\.test\.|[\\/]testing[\\/]/.test(file))
      digest.update(file).update(readFileSync(file));
  }
  const current = digest.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  await step(title, command);
  writeFileSync(stamp, current);
}
