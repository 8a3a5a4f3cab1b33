import { defineMessages } from '../define-messages';

export const auth = defineMessages({
  fr: {
    pitch: 'Achetez d’occasion, l’esprit tranquille',
    steps: {
      inspect: {
        title: '150 points contrôlés',
        text: 'Un spécialiste va voir la voiture, partout en France.',
      },
      negotiate: {
        title: 'Un avis, puis la négociation',
        text: 'Vous lisez son rapport ; il discute le prix pour vous.',
      },
      pay: {
        title: 'Rien à avancer',
        text: 'Vous ne payez qu’une part de l’économie obtenue.',
      },
    },
    signUp: 'Créer un compte',
    signIn: 'Se connecter',
    tryDemo: 'Essayer la démo',
    expired: 'Session expirée. Reconnectez-vous : ce qui restait à envoyer est conservé.',
    otherLanguage: 'English',
    firstName: 'Prénom',
    lastName: 'Nom',
    email: 'Adresse e-mail',
    password: 'Mot de passe',
    passwordHint: 'Au moins {{min}} caractères. Une phrase fait très bien l’affaire.',
    welcome: 'Bonjour {{name}}',
    whichRole: 'Que venez-vous faire ? Ce choix vaut pour ce compte.',
    roles: {
      buyer: {
        title: 'J’achète une voiture',
        text: 'Je veux la faire inspecter et négocier avant de signer.',
      },
      specialist: {
        title: 'J’inspecte des voitures',
        text: 'Je fixe ma commission et je choisis mes missions.',
      },
    },
    continue: 'Continuer',
  },
  en: {
    pitch: 'Buy a used car with a clear mind',
    steps: {
      inspect: {
        title: '150 points checked',
        text: 'A specialist goes to see the car, anywhere in France.',
      },
      negotiate: {
        title: 'An opinion, then the negotiation',
        text: 'You read their report; they argue the price for you.',
      },
      pay: {
        title: 'Nothing up front',
        text: 'You pay only a share of what is saved.',
      },
    },
    signUp: 'Create an account',
    signIn: 'Sign in',
    tryDemo: 'Try the demo',
    expired: 'Session expired. Sign in again: anything still to be sent has been kept.',
    otherLanguage: 'Français',
    firstName: 'First name',
    lastName: 'Last name',
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least {{min}} characters. A sentence works well.',
    welcome: 'Hello {{name}}',
    whichRole: 'What brings you here? The choice is for good on this account.',
    roles: {
      buyer: {
        title: 'I am buying a car',
        text: 'I want it inspected and negotiated before I sign.',
      },
      specialist: {
        title: 'I inspect cars',
        text: 'I set my commission and choose my jobs.',
      },
    },
    continue: 'Continue',
  },
});
