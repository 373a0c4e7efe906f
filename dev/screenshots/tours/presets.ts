import type { Tour } from '../stage'

export const presets: Tour = async ({ t, press, openTab, moveIn, shoot }) => {
    await moveIn()
    await openTab(t('presets.title'))
    await press('Evening')
    await shoot('presets')

    await press(t('common.moreFor', { name: 'Evening' }))
    await shoot('preset-menu')
    await press(t('common.delete'))
    await shoot('preset-delete')
    await press(t('common.cancel'))

    await press(t('common.moreFor', { name: 'Evening' }))
    await press(t('common.edit'))
    await press(t('lights.percent', { percent: 55 }))
    await shoot('preset-editor')
}
