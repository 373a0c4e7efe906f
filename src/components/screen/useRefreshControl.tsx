import type { ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useTheme } from 'react-native-paper'
import { syncBridge } from '../../store/sync/syncBridge'
import { useBusyRun } from '../../hooks/useRun'

/** Pull to read everything from the bridge again. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
    const { colors } = useTheme()
    const [run, isRefreshing] = useBusyRun()
    return (
        <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.elevation.level3}
            onRefresh={() => void run(syncBridge())}
        />
    )
}
