import { defineMessages } from '../define-messages';

export const report = defineMessages({
  fr: {
    title: 'Rapport',
    verdict: {
      favourable: 'Avis favorable',
      unfavourable: 'Avis défavorable',
    },
    diagram: 'La voiture vue de dessus, avec le numéro de chaque constat',
    noFindings: 'Aucun défaut ni point à surveiller.',
    notChecked: 'Non vérifié',
    allPoints: 'Les 150 points',
    points: '{{total}} points',
    limits: 'Ce qu’une inspection ne voit pas',
    limitsText:
      'La voiture est examinée un jour donné, sans démontage. L’intérieur du moteur, de la boîte et de la batterie, un défaut masqué ou une panne à venir peuvent échapper à cet examen. Ce rapport ne remplace pas le contrôle technique et n’estime pas la valeur de la voiture.',
    signed: '{{name}}, le {{date}}',
    findings: 'Constats',
    questions: 'Questions de l’acheteur',
    scans: 'Documents numérisés',
    papersLeftOut:
      'Les papiers de la voiture portent le nom et l’adresse du vendeur : ils ne figurent pas dans cette copie.',
    share: {
      action: 'Exporter en PDF',
      text: 'Le PDF reprend tout le rapport et ses photos, sans votre nom ni le prix.',
      withPapers:
        'Inclure les papiers de la voiture. Ils portent le nom et l’adresse du vendeur : gardez cette copie pour vous.',
      confirm: 'Partager le PDF',
    },
  },
  en: {
    title: 'Report',
    verdict: {
      favourable: 'Favourable opinion',
      unfavourable: 'Unfavourable opinion',
    },
    diagram: 'The car from above, with the number of each finding',
    noFindings: 'No defect, and nothing to keep an eye on.',
    notChecked: 'Not checked',
    allPoints: 'The 150 points',
    points: '{{total}} points',
    limits: 'What an inspection cannot see',
    limitsText:
      'The car is examined on one day, with nothing taken apart. The inside of the engine, gearbox and battery, a concealed fault or a breakdown to come can escape it. This report does not replace the contrôle technique, and does not put a value on the car.',
    signed: '{{name}}, on {{date}}',
    findings: 'Findings',
    questions: 'The buyer’s questions',
    scans: 'Scanned papers',
    papersLeftOut:
      'The car’s papers bear the seller’s name and address, so they are left out of this copy.',
    share: {
      action: 'Export as a PDF',
      text: 'The PDF has the whole report and its photos, without your name or the price.',
      withPapers:
        'Include the car’s papers. They bear the seller’s name and address, so keep this copy to yourself.',
      confirm: 'Share the PDF',
    },
  },
});
