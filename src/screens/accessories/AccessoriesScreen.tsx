import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { AppButton } from '../../components/controls/AppButton'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Notice } from '../../components/controls/Notice'
import { Panel } from '../../components/layout/Panel'
import { Placeholder } from '../../components/layout/Placeholder'
import { Row } from '../../components/layout/Row'
import { sortByName } from '../../components/light/sortByName'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Accessory } from '../../domain/accessories/accessory'
import { namesOf } from '../../hooks/useDescribeConsequences'
import { useBusyRun } from '../../hooks/useRun'
import { selectCapacity } from '../../store/core/bridgeResources/selectors'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { searchForAccessories } from '../../store/features/accessories/manage'
import { selectAccessoryViews } from '../../store/features/accessories/views'
import { AccessoryCard } from './AccessoryCard'
import { useLiveAccessories } from './useLiveAccessories'

export function AccessoriesScreen(): ReactElement {
    const { t } = useTranslation()
    const views = useAppSelector(selectAccessoryViews)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const isLoading = useAppSelector(selectCapacity) === null && !isReadOnly
    const [run, isSearching] = useBusyRun()
    const [found, setFound] = useState<Accessory[] | null>(null)
    const searching = useRef<AbortController>(null)
    useLiveAccessories()
    useEffect(() => () => searching.current?.abort(), [])

    async function search(): Promise<void> {
        searching.current = new AbortController()
        setFound(null)
        const result = await run(searchForAccessories(searching.current.signal))
        setFound(result?.value ?? null)
    }

    return (
        <Screen
            title={t('accessories.title')}
            actions={
                <AppIconButton
                    icon="plus"
                    name={t('accessories.add')}
                    disabled={isReadOnly || isSearching}
                    onPress={() => void search()}
                />
            }
        >
            <StatusNotices />
            {isSearching && (
                <Panel>
                    <Row
                        title={t('accessories.searching')}
                        detail={t('accessories.searchHint')}
                        leading={<ActivityIndicator />}
                    />
                </Panel>
            )}
            {found && (
                <Notice
                    text={
                        found.length > 0
                            ? t('accessories.found', { names: namesOf(found) })
                            : t('accessories.noneFound')
                    }
                />
            )}
            {isLoading && (
                <ActivityIndicator accessibilityLabel={t('common.loading')} />
            )}
            {!isLoading && views.length === 0 && (
                <Placeholder
                    icon="light-switch"
                    title={t('accessories.emptyTitle')}
                    text={t('accessories.emptyText')}
                >
                    <AppButton
                        mode="contained"
                        icon="magnify"
                        disabled={isReadOnly || isSearching}
                        onPress={() => void search()}
                    >
                        {t('accessories.add')}
                    </AppButton>
                </Placeholder>
            )}
            {sortByName(views.map((view) => ({ ...view.accessory, view }))).map(
                ({ id, view }) => (
                    <AccessoryCard key={id} view={view} />
                ),
            )}
        </Screen>
    )
}
