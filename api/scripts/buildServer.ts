import { build } from 'esbuild';

await build({
  entryPoints: { index: 'server/index.ts', bcryptWorker: 'server/lib/bcryptWorker.mjs' },
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  plugins: [
    {
      // @shotline/core is TypeScript source and is bundled. Every other package loads from node_modules.
      name: 'external-packages',
      setup(pluginBuild): void {
        pluginBuild.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
          kind === 'entry-point' || path.startsWith('@shotline/core/') ? undefined : { external: true },
        );
      },
    },
  ],
});
