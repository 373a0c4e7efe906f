import { Platform } from 'react-native'

import { location } from './location'

const GRANTED = { status: 'granted', granted: true }
const DENIED = { status: 'denied', granted: false }
const UNDECIDED = { status: 'undetermined', granted: false }

const isIos = Platform.OS === 'ios'
const grantedWith = (accuracy: string) => ({
    ...GRANTED,
    [Platform.OS]: { accuracy },
})
const PRECISE = grantedWith(isIos ? 'full' : 'fine')
const APPROXIMATE = grantedWith(isIos ? 'reduced' : 'coarse')

const newPhone = () => ({
    isOn: true,
    foreground: UNDECIDED,
    background: UNDECIDED,
    answers: { foreground: DENIED, background: DENIED },
    prompts: [] as string[],
})
let mockPhone = newPhone()

function mockPrompt(scope: 'foreground' | 'background') {
    mockPhone.prompts.push(scope)
    mockPhone[scope] = mockPhone.answers[scope]
    return Promise.resolve(mockPhone[scope])
}

jest.mock('../../modules/bridge-transport', () => ({}))
jest.mock('expo-task-manager', () => ({}))
jest.mock('expo-location', () => ({
    ...jest.requireActual<object>('expo-location'),
    hasServicesEnabledAsync: () => Promise.resolve(mockPhone.isOn),
    getForegroundPermissionsAsync: () => Promise.resolve(mockPhone.foreground),
    getBackgroundPermissionsAsync: () => Promise.resolve(mockPhone.background),
    requestForegroundPermissionsAsync: () => mockPrompt('foreground'),
    requestBackgroundPermissionsAsync: () => mockPrompt('background'),
}))

beforeEach(() => {
    mockPhone = newPhone()
})

it.each([
    ['undecided', {}],
    ['denied', { foreground: DENIED }],
    ['foregroundOnly', { foreground: PRECISE, background: DENIED }],
    ['approximate', { foreground: APPROXIMATE, background: GRANTED }],
    ['granted', { foreground: PRECISE, background: GRANTED }],
    ['switchedOff', { isOn: false, foreground: PRECISE, background: GRANTED }],
])('%s access is recognised without a prompt', async (access, settings) => {
    Object.assign(mockPhone, settings)

    expect(await location.access()).toBe(access)
    expect(mockPhone.prompts).toEqual([])
})

it('the foreground is asked for before the background', async () => {
    mockPhone.answers = { foreground: PRECISE, background: GRANTED }

    expect(await location.requestAccess()).toBe('granted')
    expect(mockPhone.prompts).toEqual(['foreground', 'background'])
})

it('a refused second prompt leaves foreground access', async () => {
    mockPhone.answers = { foreground: PRECISE, background: DENIED }

    expect(await location.requestAccess()).toBe('foregroundOnly')
})

it.each([
    ['denied', DENIED],
    ['approximate', APPROXIMATE],
])('%s access gets no second prompt', async (access, foreground) => {
    mockPhone.answers = { foreground, background: GRANTED }

    expect(await location.requestAccess()).toBe(access)
    expect(mockPhone.prompts).toEqual(['foreground'])
})

it('asking for the foreground alone shows one prompt', async () => {
    mockPhone.answers = { foreground: PRECISE, background: GRANTED }

    expect(await location.requestForegroundAccess()).toBe('foregroundOnly')
    expect(mockPhone.prompts).toEqual(['foreground'])
})
