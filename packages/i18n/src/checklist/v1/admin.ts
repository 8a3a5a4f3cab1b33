import type { CategoryWording } from '../wording';

export const admin: CategoryWording<'admin'> = {
  registration: {
    fr: ['Carte grise', 'Original, non barré, à jour de l’adresse.'],
    en: ['Registration certificate', 'The original, not crossed out, with the current address.'],
  },
  seller_identity: {
    fr: ['Identité du vendeur', 'Sa pièce d’identité, face aux cases C.1 et C.4.1.'],
    en: ['Seller’s identity', 'Their ID against boxes C.1 and C.4.1.'],
  },
  vin: {
    fr: ['Numéro de série (VIN)', 'Frappe à froid, plaque et case E : identiques.'],
    en: ['Chassis number (VIN)', 'Stamping, maker’s plate and box E all match.'],
  },
  plates: {
    fr: ['Plaques d’immatriculation', 'Conformes à la carte grise, rivetées, lisibles.'],
    en: ['Number plates', 'As on the certificate, riveted, legible.'],
  },
  situation: {
    fr: ['Gage et opposition', 'Certificat de situation de moins de 15 jours.'],
    en: ['Liens and oppositions', 'A situation certificate under 15 days old.'],
  },
  roadworthiness: {
    fr: ['Contrôle technique', 'Moins de 6 mois si la voiture a plus de 4 ans.'],
    en: ['Roadworthiness test', 'Under 6 months old if the car is over 4 years old.'],
  },
  odometer: {
    fr: ['Kilométrage au compteur', 'Relevez-le, et comparez à l’annonce.'],
    en: ['Odometer', 'Read it, and compare with the advert.'],
  },
  mileage_history: {
    fr: ['Cohérence du kilométrage', 'Contrôles et factures : il ne baisse jamais.'],
    en: ['Mileage history', 'Across tests and invoices, it never goes down.'],
  },
  history: {
    fr: ['Historique HistoVec', 'Sinistres, import, nombre de titulaires.'],
    en: ['HistoVec history', 'Accidents, import, number of keepers.'],
  },
  recalls: {
    fr: ['Rappels du constructeur', 'Saisissez le VIN sur le site de la marque.'],
    en: ['Maker’s recalls', 'Enter the VIN on the maker’s website.'],
  },
  service_book: {
    fr: ['Carnet d’entretien', 'Révisions faites aux échéances, papier ou en ligne.'],
    en: ['Service book', 'Serviced on time, on paper or online.'],
  },
  invoices: {
    fr: ['Factures d’entretien', 'Au bon VIN ; cherchez les pannes qui reviennent.'],
    en: ['Service invoices', 'For this VIN; look for faults that come back.'],
  },
  major_service: {
    fr: ['Courroie de distribution', 'Dernier remplacement face à l’échéance ; ou chaîne.'],
    en: ['Timing belt', 'Last change against the interval; or a chain.'],
    electric: {
      fr: ['Garantie de la batterie', 'Date et kilométrage de fin, entretien exigé fait.'],
      en: ['Battery warranty', 'End date and mileage; required servicing done.'],
    },
  },
  contracts: {
    fr: ['Crédit, leasing et garantie', 'Plus rien à rembourser ; garantie cessible.'],
    en: ['Finance, lease and warranty', 'Nothing left to repay; any warranty transfers.'],
    electric: {
      fr: ['Location de la batterie', 'Achetée ou louée ? Demandez le contrat et le loyer.'],
      en: ['Battery lease', 'Owned or leased? Ask for the contract and the rent.'],
    },
  },
  specification: {
    fr: ['Version et équipements', 'Moteur, finition et année conformes à l’annonce.'],
    en: ['Version and equipment', 'Engine, trim and year as advertised.'],
  },
  keys: {
    fr: ['Clés', 'Deux clés, qui ouvrent et sont reconnues.'],
    en: ['Keys', 'Two keys, both unlocking and recognised.'],
  },
};
