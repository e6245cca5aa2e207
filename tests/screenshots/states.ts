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

const tap = (name) => (page) => tapButton(page, name);
const open = (name) => (page) => openTab(page, name);
const fill = (name, text) => (page) => fillField(page, name, text);
const toggle = (role, name) => (page) => getByRole(page, role, name).first().tap();
const hold = (name) => (page) => longPress(page, getByRole(page, 'button', name).first());
const scrollTo = (text) => (page) =>
  page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
const importJson = (buttonName, json) => (page) => pickFile(page, buttonName, toJsonFile(json));

const backup = JSON.parse(serializeBackup(createSampleData(), new Date('2027-01-03T17:00:00Z')));
const next: Step[] = [tap('Next'), waitForTransition];
const suggest: Step[] = [open('Tree'), tap(/^AI suggest for Build endurance/)];
const suggestAndAgree: Step[] = [...suggest, tap('Agree')];
const LONG_TEXT = 'Add one kilometre to the long run every week until the race is near';

/** Each entry: the dev scenario, then the steps that lead to the state. */
export const STATES: Record<string, [scenario: string, ...steps: Step[]]> = {
  'start-loading': ['read-hang'],
  'start-render-error': ['sample,render-error'],
  'start-unreadable': ['read-failure'],
  'start-over': ['read-failure', tap('Skip'), fill('Name', 'Mina'), tap('Start planning')],
  'onboarding-1': [''],
  'onboarding-2': ['', ...next],
  'onboarding-3': ['', ...next, ...next],
  'onboarding-4': ['', ...next, ...next, ...next],
  'onboarding-name': ['', tap('Skip'), tap('Start planning')],
  'onboarding-write-failure': [
    'write-failure',
    tap('Skip'),
    fill('Name', 'Mina'),
    tap('Start planning'),
  ],
  'onboarding-restore': ['', importJson('Restore from a backup', backup)],
  home: ['sample'],
  'home-end': ['sample', scrollTo('Last 7 days')],
  'home-empty': ['', completeOnboarding],
  'home-long': ['long-text'],
  'home-completed': ['completed'],
  'home-large': ['large'],
  'home-add-menu': ['sample', tap('Add')],
  'home-write-failure': ['sample,write-failure'],
  tree: ['sample', open('Tree')],
  'tree-empty': ['', completeOnboarding, open('Tree')],
  'tree-first-goal': [
    '',
    completeOnboarding,
    tap('Add a large goal'),
    fill('Title', 'Get fit'),
    toggle('radio', 'Health'),
    tap('Save'),
  ],
  'tree-long': ['long-text', open('Tree')],
  'tree-completed': ['completed', open('Tree'), tap(/^Completed/)],
  'tree-large': ['large', open('Tree')],
  'tree-filtered': ['sample', tap(/^Finance/)],
  'tree-search': ['sample', open('Tree'), tap('Search'), fill('Search', 'cafe')],
  'tree-search-empty': ['sample', open('Tree'), tap('Search'), fill('Search', 'piano')],
  'menu-detail': ['sample', open('Tree'), tap('Menu for Run three times a week')],
  'menu-long': ['long-text', open('Tree'), hold(/^Run a half/)],
  'menu-move': ['sample', open('Tree'), tap('Menu for Run three times a week'), tap('Move to…')],
  'menu-delete': ['sample', open('Tree'), hold(/^Build endurance/), tap('Delete')],
  'editor-large': ['sample', open('Tree'), hold(/^Run a half/), tap('Edit')],
  'editor-detail': ['sample', open('Tree'), tap(/^Run three times a week/)],
  'editor-errors': [
    'sample',
    open('Tree'),
    tap('New large goal'),
    fill('Title', LONG_TEXT),
    tap('Save'),
  ],
  'editor-add-another': [
    'sample',
    open('Tree'),
    tap('Add a detailed goal to Build endurance'),
    fill('Title', 'Join a running club'),
    tap('Save and add another'),
  ],
  'editor-long': ['long-text', open('Tree'), tap(/^Run 5 km/)],
  'editor-discard': [
    'sample',
    open('Tree'),
    tap('New large goal'),
    fill('Title', 'Sail'),
    tap('Cancel'),
  ],
  templates: ['sample', tap('Add'), tap('From a template')],
  'ai-consent': ['sample', ...suggest],
  'ai-consent-offline': ['sample,offline', ...suggest],
  'ai-loading': ['sample,ai-hang', ...suggestAndAgree],
  'ai-ready': [
    'sample',
    ...suggestAndAgree,
    toggle('checkbox', /^Put one/),
    toggle('checkbox', /^Ask/),
  ],
  'ai-invalid': [
    'sample',
    ...suggestAndAgree,
    toggle('checkbox', /^Put one/),
    fill('Suggestion 1', LONG_TEXT),
    fill('Suggestion 3', 'run three times a week'),
  ],
  'ai-offline': ['sample,offline', ...suggestAndAgree],
  'ai-failed': ['sample,ai-fail', ...suggestAndAgree],
  'ai-unconfigured': ['sample,ai-unconfigured', ...suggest],
  today: ['sample', open('Today')],
  'today-empty': ['', completeOnboarding, open('Today')],
  'today-long': ['long-text', open('Today')],
  'today-completed': ['completed', open('Today')],
  'today-past': ['sample', open('Today'), tap('Previous day')],
  'today-past-empty': ['', completeOnboarding, open('Today'), tap('Previous day')],
  'today-too-long': [
    'sample',
    open('Today'),
    fill('Add a goal for today', LONG_TEXT + LONG_TEXT),
    tap('Link to a goal'),
    toggle('radio', 'Finish one 15 km run'),
  ],
  'today-swipe': [
    'sample',
    open('Today'),
    (page) =>
      swipeLeft(page, getByRole(page, 'button', 'Edit Easy 6 km run'), 90, {
        shouldRelease: false,
      }),
  ],
  'today-undo': ['sample', open('Today'), tap('Edit Easy 6 km run'), tap('Delete')],
  'today-progress-offer': ['long-text', toggle('checkbox', /^Read one/)],
  'today-editor': ['sample', open('Today'), tap('Edit Easy 6 km run')],
  'today-link': ['sample', open('Today'), tap('Link to a goal')],
  'today-link-long': ['long-text', open('Today'), tap('Link to a goal')],
  'today-link-empty': ['', completeOnboarding, open('Today'), tap('Link to a goal')],
  calendar: ['sample', open('Today'), tap('Calendar')],
  'calendar-empty': ['', completeOnboarding, open('Today'), tap('Calendar')],
  'my-info': ['sample', open('My info'), toggle('switch', 'Remind me')],
  'my-info-end': ['sample', open('My info'), scrollTo('Delete all data')],
  'my-info-denied': [
    'long-text,notifications-denied',
    open('My info'),
    toggle('switch', 'Remind me'),
  ],
  'my-info-name': ['sample', open('My info'), tap(/^Edit name/)],
  'my-info-consent': ['sample', open('My info'), toggle('switch', 'Allow AI suggestions')],
  'my-info-delete': ['sample', open('My info'), tap('Delete all data')],
  'import-confirm': ['large', open('My info'), importJson('Import JSON', backup)],
  'import-invalid': [
    'sample',
    open('My info'),
    importJson('Import JSON', { ...backup, goals: undefined }),
  ],
  'import-write-failure': [
    'sample,write-failure',
    open('My info'),
    importJson('Import JSON', backup),
    tap('Replace all'),
  ],
};
