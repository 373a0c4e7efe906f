import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

interface Options {
    fileName: string
    extension: string
    isMeteringEnabled?: boolean
    audioQuality?: number
    audioEncoder?: string
}

const FOLDER = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'

export const audio = {
    isGranted: true,
    isBusy: false,
    level: -20,
    mode: {},
    recorders: [] as Recorder[],
}

class Recorder {
    state: 'idle' | 'prepared' | 'recording' | 'released' = 'idle'
    modeWhenPrepared = {}
    readonly file: File

    constructor(readonly options: Options) {
        this.file = new File(
            Paths.cache,
            FOLDER,
            options.fileName + options.extension,
        )
        audio.recorders.push(this)
    }

    prepareToRecordAsync() {
        this.file.create({ intermediates: true, overwrite: true })
        if (audio.isBusy) return Promise.reject(new Error('Microphone busy'))
        this.modeWhenPrepared = audio.mode
        this.state = 'prepared'
        return Promise.resolve()
    }

    record() {
        if (this.state === 'prepared') this.state = 'recording'
    }

    getStatus() {
        if (this.state === 'released') throw new Error('Already released')
        const isMetering =
            this.state === 'recording' && this.options.isMeteringEnabled
        return { metering: isMetering ? audio.level : undefined }
    }

    stop() {
        if (!audio.isGranted) return Promise.reject(new Error('No permission'))
        this.state = 'idle'
        return Promise.resolve()
    }

    release() {
        this.state = 'released'
    }
}

/** Stands in for the native half of expo-audio. */
export const nativeAudio = {
    AudioPlayer: jest.fn(),
    AudioRecorder: Recorder,
    requestRecordingPermissionsAsync: () =>
        Promise.resolve({ granted: audio.isGranted }),
    setAudioModeAsync: (mode: object) => {
        audio.mode = mode
        return Promise.resolve()
    },
}
