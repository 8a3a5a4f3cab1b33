import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { chooseRole } from './choose-role';
import { refreshSession } from './refresh-session';
import { signOut } from './sessions';
import { forgetOldAttempts, signIn } from './sign-in';
import { signUp } from './sign-up';
import { getMe, updateMe } from './users';

export { openSession } from './sessions';
export { createUser, readUser } from './users';

export const accounts: Module = {
  routes: [
    route(contract.signUp, signUp),
    route(contract.signIn, signIn),
    route(contract.refreshSession, refreshSession),
    route(contract.signOut, signOut),
    route(contract.getMe, getMe),
    route(contract.chooseRole, chooseRole),
    route(contract.updateMe, updateMe),
  ],
  jobs: [forgetOldAttempts],
};
