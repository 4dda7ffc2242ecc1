import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

/** The server lets browsers cache a file for a year when its name has a long hexadecimal hash. */
const FILE_NAME = 'assets/[name]-[hash:16]';

export default defineConfig({
  base: '/admin/',
  plugins: [react(), tailwindcss(), compression()],
  build: {
    rolldownOptions: {
      output: {
        hashCharacters: 'hex',
        entryFileNames: `${FILE_NAME}.js`,
        chunkFileNames: `${FILE_NAME}.js`,
        assetFileNames: `${FILE_NAME}[extname]`,
      },
    },
  },
});
