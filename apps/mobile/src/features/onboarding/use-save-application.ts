import type { Application } from '@vigie/api';
import {
  forgetDocuments,
  OWN_PROFILE_KEY,
  sendDocuments,
  useAccount,
  useCommand,
  type Command,
} from '../../data';

/** Sends the pictures that are still only on this device, then the profile that names them. */
export function useSaveApplication(onSaved: () => void): Command<Application, void> {
  const account = useAccount();
  const { api, queryClient } = account;
  return useCommand(async (application: Application) => {
    const { portraitId, proofIds, firstName, lastName, phone, billingAddress } = application;
    const portraitIds = portraitId ? [portraitId] : [];
    await sendDocuments(api, 'portrait', portraitIds);
    await sendDocuments(api, 'proof', proofIds);

    queryClient.setQueryData(OWN_PROFILE_KEY, { profile: await api.saveOwnProfile(application) });
    account.update({ ...account.user, firstName, lastName, phone, billingAddress });
    onSaved();
    await forgetDocuments([...portraitIds, ...proofIds]);
  });
}
