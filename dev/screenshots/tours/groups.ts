import type { Tour } from '../stage'

export const groups: Tour = async ({
    t,
    press,
    see,
    scrollTo,
    openMenu,
    pair,
    shoot,
}) => {
    await pair()
    await openMenu(t('groups.title'))
    await shoot('groups')

    await press('Living room')
    await shoot('group')
    await scrollTo(t('groups.members'))
    await shoot('group-end')
    await press(t('groups.members'))
    await press('Counter')
    await see(t('groups.move'))
    await shoot('group-move')
    await press(t('common.cancel'))
    await press(t('groups.delete'))
    await shoot('group-delete')
    await press(t('common.cancel'))
    await press(t('common.back'))

    await press(t('groups.new'))
    await press(t('groups.kind.room'))
    await press(t('groups.class.Other'))
    await shoot('group-kinds')
    await press(t('groups.class.Office'))
    await press(t('common.save'))
    await shoot('group-editor')
}
