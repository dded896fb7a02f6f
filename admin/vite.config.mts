import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  build: {
    rolldownOptions: {
      // React changes less often than the console, so its own chunk stays cached across releases.
      output: { codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react/ }] } },
    },
  },
});
