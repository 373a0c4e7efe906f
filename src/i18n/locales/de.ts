import { accessories } from './de/accessories'
import { backup } from './de/backup'
import { common, shell, time } from './de/common'
import { connection, setup } from './de/connection'
import { effects } from './de/effects'
import { firmware } from './de/firmware'
import { geofence } from './de/geofence'
import { groups } from './de/groups'
import { action, light, lights, controls } from './de/lights'
import { away, plan } from './de/plan'
import { presets } from './de/presets'
import { invalid, errorCode } from './de/errors'
import { guide, remote } from './de/remote'
import { schedules } from './de/schedules'
import { about, settings, widget } from './de/settings'
import {
    dynamicScenes,
    gradient,
    lightEffects,
    officialAutomations,
} from './de/v2'
import type { en } from './en'

export const de: typeof en = {
    about,
    accessories,
    action,
    away,
    backup,
    common,
    connection,
    dynamicScenes,
    effects,
    firmware,
    geofence,
    gradient,
    groups,
    guide,
    invalid,
    light,
    lightEffects,
    lights,
    controls,
    officialAutomations,
    plan,
    presets,
    errorCode,
    remote,
    schedules,
    settings,
    setup,
    shell,
    time,
    widget,
}
