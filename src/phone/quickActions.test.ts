import { addListener, setItems } from 'expo-quick-actions'
import { AppState, type AppStateStatus } from 'react-native'
import { LaunchAction } from '../../modules/launch-action'
import type { WidgetButton } from '../services/widget'
import { quickActions } from './quickActions'

const mockStored = new Map<string, string>()
let mockTokens = 0

jest.mock('@react-native-async-storage/async-storage', () => ({
    getItem: (key: string) => mockStored.get(key) ?? null,
    setItem: (key: string, value: string) => mockStored.set(key, value),
    removeItem: (key: string) => mockStored.delete(key),
}))
jest.mock('expo-crypto', () => ({
    randomUUID: () => `token-${String(++mockTokens)}`,
}))
jest.mock('expo-quick-actions', () => ({
    setItems: jest.fn(),
    addListener: jest.fn(),
}))
jest.mock('../../modules/launch-action', () => ({
    LaunchAction: { read: jest.fn() },
}))

const BUTTONS: WidgetButton[] = [
    { key: 'group:1', kind: 'toggle', label: 'Kitchen', colors: [] },
    { key: 'allOff', kind: 'allOff', label: 'All off', colors: [] },
]

const settle = () => new Promise((resolve) => setTimeout(resolve))
const menu = () => jest.mocked(setItems).mock.lastCall?.[0] ?? []
const firstAction = () => menu()[0] ?? { id: 'none', title: '' }

async function listen() {
    const keys: string[] = []
    quickActions.onPress((key) => keys.push(key))
    await settle()
    return keys
}

async function press(action = firstAction()) {
    jest.mocked(addListener).mock.lastCall?.[0](action)
    await settle()
}

async function become(state: AppStateStatus) {
    AppState.currentState = state
    jest.mocked(AppState).addEventListener.mock.lastCall?.[1](state)
    await settle()
}

beforeEach(async () => {
    jest.clearAllMocks()
    mockStored.clear()
    jest.mocked(LaunchAction.read).mockResolvedValue(null)
    await become('active')
    await quickActions.show(BUTTONS)
})

it('lists the buttons in order', () => {
    expect(menu().map(({ title }) => title)).toEqual(['Kitchen', 'All off'])
})

it('holds back a change made in the background until the app is opened', async () => {
    await listen()
    await become('background')

    await quickActions.show([])
    expect(menu()).toHaveLength(2)

    await become('active')
    expect(menu()).toHaveLength(0)
})

it('delivers each of two presses of one action', async () => {
    const keys = await listen()

    await press()
    await press()

    expect(keys).toEqual(['group:1', 'group:1'])
})

it('delivers the action that launched the app, even if the buttons are shown first', async () => {
    jest.mocked(LaunchAction.read).mockResolvedValue(firstAction())
    await quickActions.show(BUTTONS)

    expect(await listen()).toEqual(['group:1'])
})

it('delivers an action that opens an app already running without a window', async () => {
    await become('background')
    const keys = await listen()

    jest.mocked(LaunchAction.read).mockResolvedValue(firstAction())
    await become('active')

    expect(keys).toEqual(['group:1'])
})

it('delivers once an action that arrives both as a press and as the launch', async () => {
    const keys = await listen()

    jest.mocked(LaunchAction.read).mockResolvedValue(firstAction())
    await Promise.all([press(), become('active')])

    expect(keys).toEqual(['group:1'])
})

it('ignores an old launch that the system hands over again', async () => {
    jest.mocked(LaunchAction.read).mockResolvedValue(firstAction())
    await listen()

    expect(await listen()).toEqual([])
})

it('ignores an action that it did not publish', async () => {
    const keys = await listen()

    await press({ id: 'allOff', title: 'All off', params: { token: 'guess' } })

    expect(keys).toEqual([])
})
