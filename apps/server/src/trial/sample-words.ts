import type { Specialty } from '@vigie/domain';

// Everyone here is fictional, and the texts are model-labelled.

export const FIRST_NAMES = `Inès Thomas Claire Mehdi Sophie Julien Nadia Antoine Camille Yannick Léa
  Bruno Fatou Olivier Manon Rachid Élodie Pascal Amélie Loïc Sandrine Hugo Maëlle Didier Samira
  Vincent Laure Moussa Céline Fabien Aurélie Thierry Noémie Paulo Mathilde Gaël`.split(/\s+/);

export const LAST_NAMES = `Marchal Lefort Roussel Garnier Haddad Perrin Diallo Vasseur Collin Aubry
  Payet Ferreira Joubert Navarro Tessier Kermarec Oger Imbert Schmitt Weber Besson Evrard`.split(
  /\s+/,
);

export const BACKGROUNDS: readonly { bio: string; specialties: Specialty[] }[] = [
  {
    bio: 'Mécanicien en concession, puis à mon compte. Je viens avec ma valise de diagnostic et ma jauge de peinture, et je vous dis ce que je ferais à votre place.',
    specialties: ['french_makes', 'diesel', 'electronics'],
  },
  {
    bio: 'J’ai longtemps travaillé en centre de contrôle technique. Je passe du temps sous la voiture : c’est là que se voit ce qu’une annonce ne dit pas.',
    specialties: ['french_makes', 'vans', 'four_wheel_drive'],
  },
  {
    bio: 'J’entretiens des hybrides et des électriques toute la semaine. Je mesure la santé de la batterie et j’essaie la recharge.',
    specialties: ['hybrid_electric', 'asian_makes', 'electronics'],
  },
  {
    bio: 'La carrosserie est mon premier métier : une aile repeinte ou un longeron redressé ne m’échappent pas. Je négocie devis en main.',
    specialties: ['bodywork', 'classic_cars'],
  },
  {
    bio: 'J’ai acheté des centaines de voitures pour un garage. Je connais les prix, et les faiblesses des allemandes et de leurs boîtes automatiques.',
    specialties: ['german_makes', 'automatic_gearboxes', 'sports_cars'],
  },
];

export const REVIEWS: readonly (readonly [rating: number, comment: string])[] = [
  [5, 'Rapport très clair, reçu le soir même. J’ai acheté sans arrière-pensée.'],
  [5, 'Une fuite repérée que je n’aurais jamais vue, et le prix a baissé d’autant.'],
  [5, 'On m’a déconseillé la voiture, sans rien me facturer. J’en ai trouvé une meilleure.'],
  [5, 'J’habite à 400 km : cela m’a évité un aller-retour pour rien.'],
  [5, 'À l’heure, pédagogue, et ferme avec le vendeur.'],
  [5, 'Les pneus et les plaquettes à changer ont été déduits du prix.'],
  [5, 'Première voiture pour ma fille : nous sommes rassurés.'],
  [4, 'Inspection sérieuse. Le vendeur n’a pas beaucoup bougé sur le prix.'],
  [4, 'Un peu de retard, mais un travail minutieux.'],
  [5, 'Chaque défaut est expliqué, avec ce qui est urgent et ce qui peut attendre.'],
  [3, 'Rapport complet ; j’aurais aimé un appel après la visite.'],
];
