import { describe } from 'vitest';
import { useServer } from '../../../test/harness';
import { behavesAsAProvider } from '../../../test/provider-contract';

const vigie = useServer();

describe('the local provider', () => {
  behavesAsAProvider(() => ({
    provider: vigie.ctx.paymentProvider,
    tokens: { works: 'test_success', declined: 'test_declined', challenges: 'test_3d_secure' },
    approval: 'approved',
  }));
});
