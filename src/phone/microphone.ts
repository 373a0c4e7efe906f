import { clamp, Mutex, noop, once } from 'es-toolkit'
import {
    AudioModule,
    type AudioRecorder,
    getRecordingPermissionsAsync,
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
} from 'expo-audio'
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

import { MINUTE } from '../domain/time/time'
import {
    type Listening,
    type Microphone,
    SILENCE_DB,
} from '../services/microphone'

// Only a recorder reports a level, and it always writes a file. At this bit
// rate, restarting every ten minutes keeps the file under 2 MB.
const RESTART_MS = 10 * MINUTE
const RECORDING = {
    ...RecordingPresets.HIGH_QUALITY[Platform.OS === 'ios' ? 'ios' : 'android'],
    fileName: 'level-meter',
    extension: '.m4a',
    sampleRate: 16_000,
    numberOfChannels: 1,
    bitRate: 24_000,
    isMeteringEnabled: true,
}
/** Where in the cache expo-audio records. */
const FOLDER = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'

export const microphone: Microphone = {
    hasAccess: async () => (await getRecordingPermissionsAsync()).granted,
    requestAccess: async () =>
        (await requestRecordingPermissionsAsync()).granted,
    listen: () => withMutex(listen),
    deleteLeftovers: () => withMutex(deleteRecording),
}

const mutex = new Mutex()

// All recorders share one file and one audio mode, so steps must not overlap.
async function withMutex<T>(step: () => T | Promise<T>): Promise<T> {
    await mutex.acquire()
    try {
        return await step()
    } finally {
        mutex.release()
    }
}

async function listen(): Promise<Listening> {
    let recorder: AudioRecorder | null = null

    async function record(): Promise<void> {
        await discard()
        recorder = new AudioModule.AudioRecorder(RECORDING)
        await recorder.prepareToRecordAsync()
        recorder.record()
    }

    async function discard(): Promise<void> {
        const old = recorder
        recorder = null
        // Releasing frees the microphone even where stopping fails.
        await old?.stop().catch(noop)
        old?.release()
        deleteRecording()
    }

    function finish(): Promise<void> {
        return discard().finally(() => allowRecording(false))
    }

    try {
        await allowRecording(true)
        await record()
    } catch (error) {
        await finish()
        throw error
    }

    let hasFailed = false
    const restarts = setInterval(() => {
        withMutex(record).catch(() => {
            hasFailed = true
        })
    }, RESTART_MS)

    return {
        level() {
            if (hasFailed) return null
            const reading = recorder?.getStatus().metering ?? SILENCE_DB
            return clamp(reading, SILENCE_DB, 0)
        },
        stop: once(() => {
            clearInterval(restarts)
            return withMutex(finish)
        }),
    }
}

// iOS resets whatever a call leaves out, and records only with both switches on.
function allowRecording(isAllowed: boolean): Promise<void> {
    return setAudioModeAsync({
        allowsRecording: isAllowed,
        playsInSilentMode: isAllowed,
        interruptionMode: 'mixWithOthers',
    })
}

function deleteRecording(): void {
    const name = RECORDING.fileName + RECORDING.extension
    const file = new File(Paths.cache, FOLDER, name)
    if (file.exists) file.delete()
}
