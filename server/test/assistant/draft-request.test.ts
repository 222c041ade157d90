import { describe, expect, it } from 'vitest';
import { isDraftRequest, selectTemplate } from '../../src/assistant/draft-request.js';

const TEMPLATES = [
  { title: 'Refund letter', keywords: ['refund', 'reembolso'] },
  { title: 'Claim notice', keywords: ['deduct from refund'] },
  { title: 'Rate increase notice', keywords: ['raise the rent', 'aumento de renta'] },
];

describe('isDraftRequest', () => {
  it.each([
    'Draft: Refund letter',
    'Can you please write a 45-day notice?',
    'We got cited. Help me prepare a plan of correction',
    'I need a rate increase letter',
    'Make me a fire drill log',
    'Is there a template for grievances?',
    'Redactar: Refund letter',
    '¿Me puede escribir una carta de reembolso?',
    'Hola, necesito un aviso de 45 días',
    'Ayúdeme a hacer un plan de corrección',
  ])('accepts %j', (question) => {
    expect(isDraftRequest(question)).toBe(true);
  });

  it.each([
    'When is a plan of correction due?',
    'Do I have to write a 45-day notice?',
    'I need to know the refund rules',
    'Give me a summary of the refund notice rules',
    'Help me prepare for a fire drill',
    '¿Necesito un aviso de 45 días?',
    '¿Cuándo hay que escribir la carta de reembolso?',
  ])('refuses %j', (question) => {
    expect(isDraftRequest(question)).toBe(false);
  });
});

describe('selectTemplate', () => {
  it.each([
    ['Write a letter about raising rents', '', 'Rate increase notice'],
    ['Redacte un aviso de aumento de la renta', '', 'Rate increase notice'],
    ['Write that we will deduct damages from the refund', '', 'Claim notice'],
    ['Write that letter', 'When is a refund due?', 'Refund letter'],
    ['Write a poem', 'When is a refund due?', undefined],
  ])('resolves %j after %j to %s', (request, previousQuestion, expectedTitle) => {
    expect(selectTemplate(TEMPLATES, request, previousQuestion)?.title).toBe(expectedTitle);
  });
});
