import type { Application } from '@vigie/api';
import { OWN_PROFILE_KEY, useAccount, useCommand, type Command } from '../../data';
import { pictureFiles } from '../../platform/picture-files';

/** Sends the pictures that are still only on this device, then the profile that names them. */
export function useSaveApplication(onSaved: () => void): Command<Application, void> {
  const account = useAccount();
  const { api, queryClient } = account;
  return useCommand(async (application: Application) => {
    const { portraitId, proofIds, firstName, lastName, phone, billingAddress } = application;
    const ids = portraitId ? [portraitId, ...proofIds] : proofIds;
    for (const documentId of ids) {
      const file = await pictureFiles.body(documentId);
      const kind = documentId === portraitId ? 'portrait' : 'proof';
      if (file !== null) await api.uploadDocument({ documentId, kind }, { file });
    }

    queryClient.setQueryData(OWN_PROFILE_KEY, { profile: await api.saveOwnProfile(application) });
    account.update({ ...account.user, firstName, lastName, phone, billingAddress });
    onSaved();
    await Promise.all(ids.map(pictureFiles.remove));
  });
}
