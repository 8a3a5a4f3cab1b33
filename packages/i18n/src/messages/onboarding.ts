import { defineMessages } from '../define-messages';

export const onboarding = defineMessages({
  fr: {
    stepOf: 'Étape {{step}} sur {{steps}}',
    next: 'Continuer',
    previous: 'Étape précédente',
    send: 'Envoyer mon dossier',
    steps: {
      identity: {
        title: 'Vous',
        lead: 'Les acheteurs voient votre prénom, votre initiale et votre photo.',
      },
      business: {
        title: 'Votre entreprise',
        lead: 'Elle figure sur vos factures. Un autre SIRET ou un autre nom est vérifié de nouveau.',
      },
      experience: {
        title: 'Votre expérience',
        lead: 'C’est ce que les acheteurs comparent.',
      },
      offer: {
        title: 'Commission et rayon',
        lead: 'Les réservations déjà faites gardent leur commission.',
      },
      week: {
        title: 'Semaine type',
        lead: 'Choisissez les heures où une visite de deux heures peut commencer.',
      },
      proofs: {
        title: 'Justificatifs',
        lead: 'Un diplôme, un certificat de travail ou un extrait d’immatriculation. Les acheteurs ne les voient pas.',
      },
      mandate: {
        title: 'Mandat de facturation',
        lead: 'Vigie s’occupe des factures et des paiements.',
      },
    },
    addPhoto: 'Choisir une photo',
    removePhoto: 'Retirer la photo',
    legalName: 'Nom ou raison sociale',
    siret: 'SIRET',
    soleTrader: 'Je suis entrepreneur individuel (EI), micro-entreprise comprise.',
    vatLiable: 'Je facture la TVA. Laissez vide en franchise en base.',
    vatNumber: 'Numéro de TVA : {{number}}',
    address: 'Adresse de l’entreprise',
    years: 'Années de métier',
    specialties: 'Spécialités',
    bio: 'Présentation',
    bioHint: 'Votre parcours, et ce que vous apportez sur place.',
    base: 'Commune de départ',
    baseHint: 'Les distances partent de son centre, jamais de chez vous.',
    rate: 'Commission',
    rateHint: 'De {{min}} à {{max}} de l’économie.',
    rateExample: 'Soit {{fee}} pour {{saving}} négociés.',
    radius: 'Rayon d’intervention',
    radiusHint: 'À vol d’oiseau, de {{min}} à {{max}}.',
    proof: 'Justificatif',
    mandateText:
      'Je donne mandat à Vigie d’établir en mon nom et pour mon compte les factures de mes missions, et d’en encaisser le montant pour me le reverser. Je reste responsable de mes déclarations et de ma TVA, et je signale tout changement de situation.',
    acceptMandate: 'J’accepte ce mandat.',
  },
  en: {
    stepOf: 'Step {{step}} of {{steps}}',
    next: 'Continue',
    previous: 'Previous step',
    send: 'Send my application',
    steps: {
      identity: {
        title: 'You',
        lead: 'Buyers see your first name, your initial and your photo.',
      },
      business: {
        title: 'Your business',
        lead: 'It goes on your invoices. Another SIRET or another name is reviewed again.',
      },
      experience: {
        title: 'Your experience',
        lead: 'This is what buyers compare.',
      },
      offer: {
        title: 'Commission and radius',
        lead: 'Bookings already made keep their commission.',
      },
      week: {
        title: 'Usual week',
        lead: 'Choose the hours at which a two-hour visit can start.',
      },
      proofs: {
        title: 'Proofs',
        lead: 'A diploma, a certificate of employment or a business registration. Buyers never see them.',
      },
      mandate: {
        title: 'Billing mandate',
        lead: 'Vigie sees to the invoices and the payments.',
      },
    },
    addPhoto: 'Choose a photo',
    removePhoto: 'Remove the photo',
    legalName: 'Legal name',
    siret: 'SIRET',
    soleTrader: 'I am a sole trader (EI), micro-entreprise included.',
    vatLiable: 'I charge VAT. Leave this empty under the small-business exemption.',
    vatNumber: 'VAT number: {{number}}',
    address: 'Business address',
    years: 'Years in the trade',
    specialties: 'Specialties',
    bio: 'About you',
    bioHint: 'Your background, and what you bring to a visit.',
    base: 'Town that you set out from',
    baseHint: 'Distances are from its centre, never from your home.',
    rate: 'Commission',
    rateHint: 'From {{min}} to {{max}} of the saving.',
    rateExample: 'That is {{fee}} for {{saving}} negotiated.',
    radius: 'Service radius',
    radiusHint: 'As the crow flies, from {{min}} to {{max}}.',
    proof: 'Proof',
    mandateText:
      'I give Vigie a mandate to issue the invoices for my jobs in my name and on my behalf, and to collect their amount in order to pass it on to me. I remain responsible for my returns and my VAT, and will report any change in my situation.',
    acceptMandate: 'I accept this mandate.',
  },
});
