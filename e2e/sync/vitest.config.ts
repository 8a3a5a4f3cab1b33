import { defineProject } from 'vitest/config';
import server from '../../apps/server/vitest.config.ts';

export default defineProject({
  test: { ...server.test, name: 'sync', globalSetup: '../../apps/server/test/global-setup.ts' },
});
