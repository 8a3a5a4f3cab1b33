import { expect, test } from './support/fixtures';
import { answerAll, labelsFor } from './support/steps';

test.use({ locale: 'fr-FR', reducedMotion: 'reduce' });

test('a newcomer plays both parts, in French, from signing up to a closed booking', async ({
  newTab,
  trial,
}) => {
  const buyer = await newTab();

  await test.step('the buyer signs up and describes the car', async () => {
    await buyer.taps('Créer un compte');
    await buyer.types({
      Prénom: 'Nora',
      Nom: 'Fictive',
      'Adresse e-mail': ' Nora@Example.org',
      'Mot de passe': 'une phrase assez longue',
    });
    await buyer.taps('Créer un compte', 'Continuer');
    await buyer.sees('Aucune inspection pour l’instant');

    await buyer.taps('Réserver une inspection');
    await buyer.types({ 'Où est la voiture ?': '3 rue des Lilas, quimper' });
    await buyer.taps(/^Quimper 3 rue des Lilas/);
    await buyer.types({
      Marque: 'Peugeot',
      Modèle: '208',
      Année: '2019',
      'Prix demandé': '12.500 €',
      'Lien de l’annonce': 'Regarde : https://annonces.example.org/42?utm_source=ios',
      'Téléphone du vendeur': '06.39.98.12.34',
    });
    await buyer.sees('Soit 12 500 €.');
    await buyer.picks('Diesel');
    await buyer.picks('Manuelle');
    await buyer.taps('Voir les spécialistes');
  });

  await test.step('compares specialists, and books one', async () => {
    await buyer.picks('Commission');
    await buyer.taps(/de l’économie/);
    await buyer.sees('Personne fictive');
    await buyer.taps(/^Réserver$/);
    await buyer.sees('Par exemple', '11 500 €', 'Garantie de deux mois');
    await buyer.page.getByRole('radiogroup', { name: 'Heure' }).getByRole('radio').last().click();

    await buyer.taps('Téléphone et adresse');
    await buyer.types({
      Téléphone: '06 39 98 00 01',
      'Adresse de facturation': '1 rue Haute',
      'Code postal': '59000',
      Ville: 'Lille',
    });
    await buyer.taps('Enregistrer', 'Carte bancaire', 'Enregistrer cette carte');
    await buyer.sees('Test se terminant par 4242');
    await buyer.page.getByRole('checkbox').click();
    await buyer.taps('Envoyer la demande');
    await buyer.sees('Demande envoyée');
  });

  const specialist = await (await newTab()).becomes('Spécialiste réservé pour');

  await test.step('the specialist accepts, inspects and reports', async () => {
    await specialist.taps('Accepter');
    await buyer.sees('Demande acceptée', /a accepté votre demande/);
    await specialist.taps(/Peugeot 208.*Prête hors ligne/);
    await specialist.sees('06 39 98 12 34', /^3 rue des Lilas/);
    await specialist.taps('Commencer l’inspection');

    const [first, ...others] = labelsFor('fr', { fuel: 'diesel', gearbox: 'manual' });
    await specialist.answers(first, 'Défaut');
    await specialist.point(first).getByRole('checkbox', { name: 'Déjà barrée' }).click();
    await answerAll(specialist, others, 'Bon');
    await specialist.sees('150/150');

    await specialist.taps('Donner mon avis');
    await specialist.picks(/^Favorable/);
    await specialist.types({
      'Résumé pour l’acheteur': 'Voiture saine. <b>Carte grise</b> à refaire avant la vente.',
    });
    await specialist.taps('Envoyer le rapport', 'Saisir le prix négocié');
    await specialist.types({
      'Prix négocié': '11 900',
      'Issue de la négociation (facultatif)': 'Remise pour la carte grise.',
    });
    await specialist.taps('Envoyer le prix');
  });

  await test.step('the buyer reads the report, confirms and pays', async () => {
    await buyer.sees(/a négocié 600/, 'Remise pour la carte grise.');
    await buyer.taps('Rapport d’inspection');
    await buyer.sees('Avis favorable', '149', 'Défaut · Déjà barrée', /<b>Carte grise<\/b>/);
    await buyer.page.goBack();

    const rate = await buyer.text(/^Commission \(/).textContent();
    const fee = (6 * parseFloat(/[\d,]+/.exec(rate)[0].replace(',', '.')))
      .toFixed(2)
      .replace('.', ',');
    await buyer.taps(`Confirmer et payer ${fee} €`);
    await buyer.sees('Commission payée', 'Terminée', /^Facture TEST-/);
    await specialist.sees('Terminée', `${fee} €`);
  });

  await test.step('all is still there after a restart, with each tab its own person', async () => {
    await trial.restart();
    await buyer.goesHome();
    await buyer.taps('Peugeot 208');
    await buyer.sees('Commission payée');
    await specialist.goesHome();
    await expect(specialist.page.getByRole('heading', { name: 'Missions' })).toBeVisible();
  });
});
