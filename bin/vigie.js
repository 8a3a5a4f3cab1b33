#!/usr/bin/env node
import 'tsx';

await import('../apps/server/src/cli.ts');
