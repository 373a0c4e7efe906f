export const firmware = {
    title: 'Software-Updates',
    unread: 'Die Updates erscheinen hier, sobald die Bridge antwortet.',
    tooOld: 'Diese Bridge ist zu alt, um sie von hier aus zu aktualisieren. Nimm dafür die offizielle App.',
    noInternet:
        'Die Bridge erreicht die Server ihres Herstellers nicht und erfährt deshalb von keinen Updates. Prüfe die Internetverbindung deines Routers.',
    checking: 'Die Bridge sucht nach Updates.',
    summary: {
        unknown: 'Die Bridge weiß noch nicht, ob es Updates gibt.',
        upToDate: 'Alles ist auf dem neuesten Stand.',
        downloading:
            'Updates werden geladen. Bei Lampen kann das Stunden dauern.',
        ready: 'Updates liegen zur Installation bereit.',
        installing: 'Updates werden installiert. Lass den Strom eingeschaltet.',
    },
    state: {
        unknown: 'Noch nicht geprüft',
        upToDate: 'Aktuell',
        downloading: 'Wird geladen',
        ready: 'Bereit zur Installation',
        installing: 'Wird installiert',
    },
    version: 'Version {{version}}',
    check: 'Nach Updates suchen',
    install: 'Updates installieren',
    installTitle: 'Updates jetzt installieren?',
    installYes: 'Installieren',
    bridgeRestarts:
        'Die Bridge startet neu. Einige Minuten lang können weder Apps noch Schalter oder Zeitpläne deine Lampen steuern.',
    devicesRestart:
        'Lampen können dabei aus- und angehen. Lass ihren Strom eingeschaltet, bis alles fertig ist.',
}
