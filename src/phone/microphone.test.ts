import { Platform } from 'react-native'

import { MINUTE } from '../domain/time/time'
import { SILENCE_DB } from '../services/microphone'
import { audio } from '../test/nativeAudio'
import { microphone } from './microphone'

jest.mock('expo', () => {
    const expo = jest.requireActual<typeof import('expo')>('expo')
    return {
        ...expo,
        requireNativeModule: (name: string) =>
            name === 'ExpoAudio'
                ? jest.requireActual<{ nativeAudio: object }>(
                      '../test/nativeAudio',
                  ).nativeAudio
                : expo.requireNativeModule<object>(name),
    }
})

const states = () => audio.recorders.map(({ state }) => state)
const hasRecordingFile = () => audio.recorders.some(({ file }) => file.exists)

beforeEach(() => {
    jest.useFakeTimers()
    jest.clearAllTimers()
    Object.assign(audio, {
        isGranted: true,
        isBusy: false,
        level: -20,
        mode: {},
        recorders: [],
    })
})

it.each([true, false])(
    'the answer to the prompt is passed on: %p',
    async (isGranted) => {
        audio.isGranted = isGranted

        expect(await microphone.requestAccess()).toBe(isGranted)
    },
)

it.each([
    [-31.5, -31.5],
    [2, 0],
    [-Infinity, SILENCE_DB],
])('a reading of %p dB gives the level %p', async (reading, level) => {
    const listening = await microphone.listen()
    audio.level = reading

    expect(listening.level()).toBe(level)
})

it('the recorder gets the encoder settings of its platform', async () => {
    await microphone.listen()

    expect(audio.recorders[0]?.options).toHaveProperty(
        Platform.OS === 'ios' ? 'audioQuality' : 'audioEncoder',
    )
})

it('mixing with other audio is set before the recorder is prepared', async () => {
    await microphone.listen()

    expect(audio.recorders[0]?.modeWhenPrepared).toMatchObject({
        playsInSilentMode: true,
        interruptionMode: 'mixWithOthers',
    })
})

it('stopping leaves no recorder, file or audio mode behind', async () => {
    const listening = await microphone.listen()

    await listening.stop()

    expect(states()).toEqual(['released'])
    expect(hasRecordingFile()).toBe(false)
    expect(audio.mode).toMatchObject({ playsInSilentMode: false })
})

it('a failed start leaves nothing behind either', async () => {
    audio.isBusy = true

    await expect(microphone.listen()).rejects.toThrow('Microphone busy')

    expect(states()).toEqual(['released'])
    expect(hasRecordingFile()).toBe(false)
    expect(audio.mode).toMatchObject({ playsInSilentMode: false })
})

it('a recorder that refuses to stop is released all the same', async () => {
    const listening = await microphone.listen()
    audio.isGranted = false

    await listening.stop()

    expect(states()).toEqual(['released'])
})

it('the level after stopping is silence', async () => {
    const listening = await microphone.listen()

    await listening.stop()

    expect(listening.level()).toBe(SILENCE_DB)
})

it('the recording restarts every ten minutes', async () => {
    const listening = await microphone.listen()

    await jest.advanceTimersByTimeAsync(25 * MINUTE)

    expect(states()).toEqual(['released', 'released', 'recording'])
    expect(listening.level()).toBe(-20)
})

it('a failed restart is reported as a failed microphone', async () => {
    const listening = await microphone.listen()
    audio.isBusy = true

    await jest.advanceTimersByTimeAsync(11 * MINUTE)

    expect(listening.level()).toBeNull()
})

it('a stop in the middle of a restart ends the recording for good', async () => {
    const listening = await microphone.listen()
    jest.advanceTimersByTime(10 * MINUTE)

    await listening.stop()
    await jest.advanceTimersByTimeAsync(30 * MINUTE)

    expect(states()).toEqual(['released', 'released'])
})

it('a late or repeated stop does not disturb the next listening', async () => {
    const first = await microphone.listen()

    await Promise.all([first.stop(), microphone.listen(), first.stop()])

    expect(states()).toEqual(['released', 'recording'])
    expect(audio.mode).toMatchObject({ playsInSilentMode: true })
})

it('the file of a recording that was never stopped is deleted', async () => {
    await microphone.listen()
    expect(hasRecordingFile()).toBe(true)

    await microphone.deleteLeftovers()

    expect(hasRecordingFile()).toBe(false)
})
