import type { V2Home } from '../v2/home'
import { reference } from '../v2/ids'
import type { Body } from '../wire'
import { DEMO_DIMMER, officialDimmerSetup } from './fakeAccessories'

const WORKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday']

const inRoom = (id: string): Body[] => [{ group: reference('room', id) }]

function at(hour: number, minute: number, days: string[]): Body {
    return {
        recurrence_days: days,
        time_point: { type: 'time', time: { hour, minute } },
    }
}

function demoBehaviors(): V2Home['behaviors'] {
    return {
        wakeUp: {
            name: 'Rise and shine',
            script: 'wakeUp',
            enabled: true,
            configuration: {
                when: at(6, 45, WORKDAYS),
                fade_in_duration: { seconds: 1800 },
                end_brightness: 100,
                style: 'sunrise',
                where: inRoom('3'),
            },
        },
        goToSleep: {
            name: 'Wind down',
            script: 'goToSleep',
            enabled: false,
            configuration: {
                when: at(22, 45, [...WORKDAYS, 'saturday', 'sunday']),
                fade_out_duration: { seconds: 900 },
                end_state: 'turn_off',
                where: [
                    {
                        group: reference('room', '3'),
                        items: [reference('light', '8')],
                    },
                ],
            },
        },
        timer: {
            name: 'Boiled eggs',
            script: 'timer',
            enabled: false,
            configuration: {
                duration: { seconds: 420 },
                what: [{ group: reference('room', '2'), blink: {} }],
                where: inRoom('2'),
            },
        },
        comingHome: {
            name: 'Coming home',
            script: 'comingHome',
            enabled: true,
            configuration: { where: inRoom('4') },
        },
        dimmer: {
            name: 'Hallway dimmer',
            script: 'accessory',
            enabled: true,
            configuration: officialDimmerSetup(DEMO_DIMMER.address, '4'),
        },
    }
}

export function demoV2(): Partial<V2Home> {
    return {
        gradients: { 12: [] },
        palettes: {
            filmNight: {
                colors: [
                    [0.17, 0.09],
                    [0.3, 0.13],
                    [0.5, 0.25],
                    [0.17, 0.3],
                ],
                speed: 0.6,
                isPlaying: false,
            },
        },
        smartScenes: {
            naturalLight: {
                name: 'Natural light',
                scene: 'relaxLivingRoom',
                isActive: false,
            },
        },
        behaviors: demoBehaviors(),
    }
}
