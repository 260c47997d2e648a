import type { Field } from "./types";

// The terms cover English, Spanish, French, German, Italian, Portuguese, Dutch,
// Polish, Czech and the Scandinavian languages.

/** Lower-cases `text`, drops accents and splits it into words with spaces. */
export function normalizeTerm(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2")
    .toLowerCase()
    .replace(/\bn\s?[/.]\s?a\b/g, "na")
    .replace(/[^\p{L}\p{N}#§]+/gu, " ")
    .trim();
}

function parseTerms(list: string): Set<string> {
  return new Set(list.split(",").map(normalizeTerm));
}

interface HeaderTerms {
  /** Headers that always mean the field. */
  certain: Set<string>;
  /** Headers that mean the field unless another column has a certain one. */
  probable: Set<string>;
  /** Headers that have other meanings too. Their use is reported as a guess. */
  possible: Set<string>;
}

export const HEADER_TERMS: Record<Field, HeaderTerms> = {
  section: {
    certain: parseTerms(`section, sección, abschnitt, sezione, seção, secção,
      sectie, sekcja, sekce, avsnitt, afsnit`),
    probable: parseTerms(`sections, chapter, category, domain, family, theme,
      topic, area, group, heading, capítulo, categoría, tema, bloque, grupo,
      dominio, chapitre, catégorie, thématique, rubrique, domaine, kapitel,
      kategorie, bereich, thema, gruppe, themenbereich, capitolo, ambito,
      argomento, hoofdstuk, onderwerp, rozdział, kategoria, obszar, kapitola,
      oblast, kategori, område`),
    possible: parseTerms(`process, objective, element, function, module, part,
      principle, department, proceso, objetivo, apartado, processus, objectif,
      prozess, processo, proces`),
  },
  clause: {
    certain: parseTerms(`clause, cláusula, klausel, clausola, clausule,
      klauzula, klausul, normkapitel, normabschnitt, normpunkt`),
    probable: parseTerms(`ref, reference, id, identifier, code, #, §, no, nr,
      nº, n, num, number, referencia, código, número, referenz, nummer, ziffer,
      riferimento, rif, codice, referentie, numer, lp, číslo, paragraph`),
    possible: parseTerms(`item, req, requirement, control, article, standard,
      iso, norm, norma, norme, apartado, punto, point, punkt, pos, index`),
  },
  question: {
    certain: parseTerms(`question, questions, pregunta, preguntas, frage,
      fragen, auditfrage, prüffrage, domanda, domande, quesito, pergunta,
      perguntas, questão, vraag, vragen, pytanie, pytania, otázka, fråga,
      spørgsmål, spørsmål`),
    probable: parseTerms(`requirement, requirements, criterion, criteria,
      checkpoint, check point, checklist item, check item, audit item,
      statement, req description, control description, requisito, requisitos,
      criterio, cuestión, exigence, exigences, critère, point de contrôle,
      contenu, anforderung, anforderungen, prüfpunkt, kriterium, fragestellung,
      eis, controlepunt, wymaganie, požadavek, krav`),
    possible: parseTerms(`description, detail, details, text, item, check,
      control, content, measure, title, task, descripción, texto, aspecto,
      verificación, libellé, mesure, contrôle, beschreibung, inhalt, maßnahme,
      descrizione, controllo, verifica, descrição, omschrijving, opis, popis,
      beskrivning, beskrivelse`),
  },
  guidance: {
    certain: parseTerms(`guidance, guía, orientación, anleitung, guida,
      orientação, toelichting, wskazówki, pokyny, vägledning, vejledning,
      veiledning`),
    probable: parseTerms(`guide, guideline, guidelines, help, hint, hints, tips,
      instruction, instructions, look for, how to, explanation, discussion,
      expected evidence, evidence required, ayuda, instrucciones, indicaciones,
      aide, conseils, consignes, explication, hinweis, hinweise, erläuterung,
      erläuterungen, hilfe, istruzioni, suggerimenti, instruções, uitleg`),
    possible: parseTerms(`description, detail, details, note, notes, evidence,
      descripción, notas, evidencia, evidencias, preuves, beschreibung,
      nachweis, nachweise, descrizione, evidenze, descrição, omschrijving`),
  },
  maxScore: {
    certain: parseTerms(`max score, maxscore, maximum score, max points,
      maximum points, puntuación máxima, puntaje máximo, score max,
      score maximum, score maximal, note max, note maximale, max punkte,
      max punktzahl, maximale punktzahl, höchstpunktzahl, punteggio massimo,
      punteggio max, pontuação máxima, maximale score, maks punkty, maxpoäng`),
    probable: parseTerms(`max, maximum, máxima, máximo, massimo, maks,
      possible points, points possible, points available, out of, barème`),
    possible: parseTerms(`score, points, weight, weighting, puntuación, puntos,
      puntaje, peso, pondération, punkte, punktzahl, gewichtung, punteggio,
      punti, pontuação, pontos, punten, punkty, poäng`),
  },
  allowNA: {
    certain: parseTerms(`allow N/A, allowna, N/A allowed, allow not applicable,
      permite N/A, permitir N/A, admite N/A, N/A permitido, N/A autorisé,
      autoriser N/A, N/A erlaubt, N/A zulässig, consenti N/A, N/A consentito,
      N/A ammesso, nvt toegestaan, n.v.t. toegestaan`),
    probable: parseTerms(`can be N/A, N/A possible, N/A permitted, allows N/A,
      N/A möglich, n.z. erlaubt`),
    possible: parseTerms(`N/A, not applicable, no aplica, no aplicable,
      non applicable, sans objet, nicht anwendbar, nicht zutreffend,
      non applicabile, não aplicável, nvt, n.v.t., nie dotyczy`),
  },
};

/** Headers of columns that are filled in during an audit. */
export const RESULT_TERMS = parseTerms(`result, status, answer, response,
  comment, comments, finding, findings, auditor, owner, responsible, date, yes,
  resultado, estado, respuesta, observaciones, responsable, fecha, sí, résultat,
  réponse, commentaire, commentaires, oui, ergebnis, antwort, bemerkung,
  bemerkungen, datum, ja, esito, risposta, data, resposta, sim`);

export const YES_TERMS = parseTerms(`yes, y, true, 1, x, allowed, N/A, sí, s,
  verdadero, oui, o, vrai, ja, j, wahr, vero, sim, verdadeiro, waar, tak, ano`);

export const NO_TERMS = parseTerms(`no, n, false, 0, not allowed, falso, non,
  faux, nein, falsch, não, nee, onwaar, nie, ne, nej, nei`);

export const TOTAL_TERMS = parseTerms(`total, totals, subtotal, subtotals,
  sub total, grand total, section total, total score, total points, sum,
  total general, suma, sous-total, somme, summe, zwischensumme, gesamt,
  gesamtsumme, totale, subtotale, totaal, subtotaal, razem, celkem, summa,
  i alt`);

export const GUIDANCE_LABELS = new Set([
  ...HEADER_TERMS.guidance.certain,
  ...HEADER_TERMS.guidance.probable,
  ...parseTerms("note, notes, nota, evidence, evidencia, remarque"),
]);
