import { clamp } from 'es-toolkit'
import type { V2Scene, V2SmartScene } from '../../domain/v2/resource'
import { fieldsOf, numberOf, type Fields } from '../v1/wire'
import { colorsOf, nameOf, ridOf, v1IdOf } from './wire'

const DEFAULT_SPEED = 0.5

export function readScene(id: string, scene: Fields): V2Scene {
    return {
        type: 'scene',
        id,
        v1Id: v1IdOf(scene, 'scenes'),
        name: nameOf(scene) ?? id,
        groupId: ridOf(scene.group),
        palette: colorsOf(fieldsOf(scene.palette).color),
        speed: clamp(numberOf(scene.speed) ?? DEFAULT_SPEED, 0, 1),
        isPlaying: fieldsOf(scene.status).active === 'dynamic_palette',
    }
}

export function readSmartScene(id: string, scene: Fields): V2SmartScene {
    return {
        type: 'smartScene',
        id,
        name: nameOf(scene) ?? id,
        groupId: ridOf(scene.group),
        isActive: scene.state === 'active',
    }
}
