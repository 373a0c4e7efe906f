import type { Tour } from '../stage'

export const groups: Tour = async ({
    t,
    press,
    scrollTo,
    openMenu,
    pair,
    shoot,
    shootDialog,
}) => {
    await pair()
    await openMenu(t('groups.title'))
    await shoot('groups')

    await press('Living room')
    await shoot('group')
    await scrollTo(t('groups.members'))
    await shoot('group-end')
    await press(t('groups.members'))
    await shoot('group-members')
    await shootDialog('Counter', 'group-move')
    await shootDialog('Sofa', 'group-take-out')
    await shootDialog(t('groups.delete'), 'group-delete')
    await press(t('groups.edit'))
    await shoot('group-edit')
    await press(t('common.back'))
    await press(t('common.back'))

    await press(t('groups.new'))
    await press(t('groups.kind.room'))
    await press(t('groups.class.Other'))
    await shoot('group-kinds')
    await press(t('groups.class.Office'))
    await press(t('common.save'))
    await shoot('group-editor')
}
