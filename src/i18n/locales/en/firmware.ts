export const firmware = {
    title: 'Software updates',
    unread: 'The updates show here once the bridge answers.',
    tooOld: 'This bridge is too old to be updated from here. Use the official app.',
    noInternet:
        'The bridge cannot reach its maker’s servers, so it learns of no updates. Check your router’s internet connection.',
    checking: 'The bridge is looking for updates.',
    summary: {
        unknown: 'The bridge does not know yet whether there are updates.',
        upToDate: 'Everything is up to date.',
        downloading:
            'Updates are downloading. For lights, this can take hours.',
        ready: 'Updates are ready to install.',
        installing: 'Updates are being installed. Leave the power on.',
    },
    state: {
        unknown: 'Not checked yet',
        upToDate: 'Up to date',
        downloading: 'Downloading',
        ready: 'Ready to install',
        installing: 'Installing',
    },
    version: 'Version {{version}}',
    check: 'Check for updates',
    install: 'Install updates',
    installTitle: 'Install the updates now?',
    installYes: 'Install',
    bridgeRestarts:
        'The bridge restarts. For a few minutes, no app, switch or schedule can control your lights.',
    devicesRestart:
        'Lights may switch off and on. Leave their power on until it is done.',
}
