import { createAction } from '@reduxjs/toolkit'
import type { Lights } from '../../../domain/lights/light'

export const cachedLightsLoaded = createAction<Lights>(
    'storage/cachedLightsLoaded',
)
