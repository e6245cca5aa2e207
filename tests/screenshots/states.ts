import type { Page } from '@playwright/test';

import { createSampleData } from '../../dev/data/sampleData';
import { serializeBackup } from '../../src/domain/exportFile';
import {
  completeOnboarding,
  fillField,
  getByRole,
  longPress,
  openTab,
  pickFile,
  swipeLeft,
  tapButton,
  toJsonFile,
  waitForTransition,
} from '../support/browser';

type Step = (page: Page) => Promise<unknown>;

const pressButton = (name) => (page) => tapButton(page, name);
const showTab = (name) => (page) => openTab(page, name);
const enterText = (name, text) => (page) => fillField(page, name, text);
const toggleControl = (role, name) => (page) => getByRole(page, role, name).first().tap();
const longPressRow = (name) => (page) => longPress(page, getByRole(page, 'button', name).first());
const scrollToText = (text) => (page) =>
  page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
const importJson = (buttonName, json) => (page) => pickFile(page, buttonName, toJsonFile(json));

const backup = JSON.parse(serializeBackup(createSampleData(), new Date('2027-01-03T17:00:00Z')));
const NEXT_CARD_STEPS: Step[] = [pressButton('Next'), waitForTransition];
const SUGGESTION_STEPS: Step[] = [showTab('Tree'), pressButton(/^AI suggest for Build endurance/)];
const CONSENT_STEPS: Step[] = [...SUGGESTION_STEPS, pressButton('Agree')];
const LONG_TEXT = 'Add one kilometre to the long run every week until the race is near';

/** Each entry: the dev scenario, then the steps that lead to the state. */
export const STATES: Record<string, [scenario: string, ...steps: Step[]]> = {
  'start-loading': ['read-hang'],
  'start-render-error': ['sample,render-error'],
  'start-unreadable': ['read-failure'],
  'start-over': [
    'read-failure',
    pressButton('Skip'),
    enterText('Name', 'Mina'),
    pressButton('Start planning'),
  ],
  'onboarding-1': [''],
  'onboarding-2': ['', ...NEXT_CARD_STEPS],
  'onboarding-3': ['', ...NEXT_CARD_STEPS, ...NEXT_CARD_STEPS],
  'onboarding-4': ['', ...NEXT_CARD_STEPS, ...NEXT_CARD_STEPS, ...NEXT_CARD_STEPS],
  'onboarding-name': ['', pressButton('Skip'), pressButton('Start planning')],
  'onboarding-write-failure': [
    'write-failure',
    pressButton('Skip'),
    enterText('Name', 'Mina'),
    pressButton('Start planning'),
  ],
  'onboarding-restore': ['', importJson('Restore from a backup', backup)],
  home: ['sample'],
  'home-end': ['sample', scrollToText('Last 7 days')],
  'home-empty': ['', completeOnboarding],
  'home-long': ['long-text'],
  'home-completed': ['completed'],
  'home-large': ['large'],
  'home-add-menu': ['sample', pressButton('Add')],
  'home-write-failure': ['sample,write-failure'],
  tree: ['sample', showTab('Tree')],
  'tree-empty': ['', completeOnboarding, showTab('Tree')],
  'tree-first-goal': [
    '',
    completeOnboarding,
    pressButton('Add a large goal'),
    enterText('Title', 'Get fit'),
    toggleControl('radio', 'Health'),
    pressButton('Save'),
  ],
  'tree-long': ['long-text', showTab('Tree')],
  'tree-completed': ['completed', showTab('Tree'), pressButton(/^Completed/)],
  'tree-large': ['large', showTab('Tree')],
  'tree-filtered': ['sample', pressButton(/^Finance/)],
  'tree-search': ['sample', showTab('Tree'), pressButton('Search'), enterText('Search', 'cafe')],
  'tree-search-empty': [
    'sample',
    showTab('Tree'),
    pressButton('Search'),
    enterText('Search', 'piano'),
  ],
  'menu-detail': ['sample', showTab('Tree'), pressButton('Menu for Run three times a week')],
  'menu-long': ['long-text', showTab('Tree'), longPressRow(/^Run a half/)],
  'menu-move': [
    'sample',
    showTab('Tree'),
    pressButton('Menu for Run three times a week'),
    pressButton('Move to…'),
  ],
  'menu-delete': [
    'sample',
    showTab('Tree'),
    longPressRow(/^Build endurance/),
    pressButton('Delete'),
  ],
  'editor-large': ['sample', showTab('Tree'), longPressRow(/^Run a half/), pressButton('Edit')],
  'editor-detail': ['sample', showTab('Tree'), pressButton(/^Run three times a week/)],
  'editor-errors': [
    'sample',
    showTab('Tree'),
    pressButton('New large goal'),
    enterText('Title', LONG_TEXT),
    pressButton('Save'),
  ],
  'editor-add-another': [
    'sample',
    showTab('Tree'),
    pressButton('Add a detailed goal to Build endurance'),
    enterText('Title', 'Join a running club'),
    pressButton('Save and add another'),
  ],
  'editor-long': ['long-text', showTab('Tree'), pressButton(/^Run 5 km/)],
  'editor-discard': [
    'sample',
    showTab('Tree'),
    pressButton('New large goal'),
    enterText('Title', 'Sail'),
    pressButton('Cancel'),
  ],
  templates: ['sample', pressButton('Add'), pressButton('From a template')],
  'ai-consent': ['sample', ...SUGGESTION_STEPS],
  'ai-consent-offline': ['sample,offline', ...SUGGESTION_STEPS],
  'ai-loading': ['sample,ai-hang', ...CONSENT_STEPS],
  'ai-ready': [
    'sample',
    ...CONSENT_STEPS,
    toggleControl('checkbox', /^Put one/),
    toggleControl('checkbox', /^Ask/),
  ],
  'ai-invalid': [
    'sample',
    ...CONSENT_STEPS,
    toggleControl('checkbox', /^Put one/),
    enterText('Suggestion 1', LONG_TEXT),
    enterText('Suggestion 3', 'run three times a week'),
  ],
  'ai-offline': ['sample,offline', ...CONSENT_STEPS],
  'ai-failed': ['sample,ai-fail', ...CONSENT_STEPS],
  'ai-unconfigured': ['sample,ai-unconfigured', ...SUGGESTION_STEPS],
  today: ['sample', showTab('Today')],
  'today-empty': ['', completeOnboarding, showTab('Today')],
  'today-long': ['long-text', showTab('Today')],
  'today-completed': ['completed', showTab('Today')],
  'today-past': ['sample', showTab('Today'), pressButton('Previous day')],
  'today-past-empty': ['', completeOnboarding, showTab('Today'), pressButton('Previous day')],
  'today-too-long': [
    'sample',
    showTab('Today'),
    enterText('Add a goal for today', LONG_TEXT + LONG_TEXT),
    pressButton('Link to a goal'),
    toggleControl('radio', 'Finish one 15 km run'),
  ],
  'today-swipe': [
    'sample',
    showTab('Today'),
    (page) =>
      swipeLeft(page, getByRole(page, 'button', 'Edit Easy 6 km run'), 90, {
        shouldRelease: false,
      }),
  ],
  'today-undo': [
    'sample',
    showTab('Today'),
    pressButton('Edit Easy 6 km run'),
    pressButton('Delete'),
  ],
  'today-progress-offer': ['long-text', toggleControl('checkbox', /^Read one/)],
  'today-editor': ['sample', showTab('Today'), pressButton('Edit Easy 6 km run')],
  'today-link': ['sample', showTab('Today'), pressButton('Link to a goal')],
  'today-link-long': ['long-text', showTab('Today'), pressButton('Link to a goal')],
  'today-link-empty': ['', completeOnboarding, showTab('Today'), pressButton('Link to a goal')],
  calendar: ['sample', showTab('Today'), pressButton('Calendar')],
  'calendar-empty': ['', completeOnboarding, showTab('Today'), pressButton('Calendar')],
  'my-info': ['sample', showTab('My info'), toggleControl('switch', 'Remind me')],
  'my-info-end': ['sample', showTab('My info'), scrollToText('Delete all data')],
  'my-info-denied': [
    'long-text,notifications-denied',
    showTab('My info'),
    toggleControl('switch', 'Remind me'),
  ],
  'my-info-name': ['sample', showTab('My info'), pressButton(/^Edit name/)],
  'my-info-consent': [
    'sample',
    showTab('My info'),
    toggleControl('switch', 'Allow AI suggestions'),
  ],
  'my-info-delete': ['sample', showTab('My info'), pressButton('Delete all data')],
  'import-confirm': ['large', showTab('My info'), importJson('Import JSON', backup)],
  'import-invalid': [
    'sample',
    showTab('My info'),
    importJson('Import JSON', { ...backup, goals: undefined }),
  ],
  'import-write-failure': [
    'sample,write-failure',
    showTab('My info'),
    importJson('Import JSON', backup),
    pressButton('Replace all'),
  ],
};
