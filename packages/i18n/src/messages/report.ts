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
  },
});
