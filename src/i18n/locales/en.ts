import { accessories } from './en/accessories'
import { backup } from './en/backup'
import { common, shell, time } from './en/common'
import { connection, setup } from './en/connection'
import { effects } from './en/effects'
import { firmware } from './en/firmware'
import { geofence } from './en/geofence'
import { groups } from './en/groups'
import { action, light, lights, controls } from './en/lights'
import { away, plan } from './en/plan'
import { presets } from './en/presets'
import { invalid, errorCode } from './en/errors'
import { guide, remote } from './en/remote'
import { schedules } from './en/schedules'
import { about, settings, widget } from './en/settings'
import {
    dynamicScenes,
    gradient,
    lightEffects,
    officialAutomations,
} from './en/v2'

export const en = {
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
