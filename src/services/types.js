/**
 * The services that an entry point passes to `registerApp`.
 *
 * A `path` is relative to the app's document directory, because the absolute
 * location changes when iOS updates the app. A `uri` is absolute and is never
 * persisted.
 *
 * @typedef {object} Services
 * @property {{apiUrl: string}} config `apiUrl` has no trailing slash.
 * @property {import('axios').AxiosAdapter} [httpAdapter] Defaults to the platform's.
 * @property {(url: string) => WebSocket} createSocket
 * @property {(dependencies: {apiClient: import('axios').AxiosInstance}) => Billing} createBilling
 * @property {AppLifecycle} appLifecycle
 * @property {Connectivity} connectivity
 * @property {KeyValueStorage} keyValueStorage
 * @property {TokenStorage} tokenStorage
 * @property {Files} files
 * @property {Transfers} transfers
 * @property {Permissions} permissions
 * @property {Location} location
 * @property {Notifications} notifications
 * @property {Sharing} sharing
 * @property {{openUrl: (url: string) => Promise<void>}} links
 * @property {{pickImage: () => Promise<PickedFile | null>}} documentPicker Resolves to null when cancelled.
 * @property {Locale} locale
 * @property {{getAppVersion: () => string}} device
 * @property {Logger} logger
 * @property {{reportError: (error: unknown) => void}} crashReporter
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {import('react').ComponentType<MapViewProps> | null} MapView Null without a Mapbox token.
 * @property {import('react').ComponentType<{uri: string, onError: (error: Error) => void, style?: object}>} PdfView
 * @property {import('react').ComponentType<{uri: string, onError: (error: Error) => void, style?: object}>} VideoPlayer
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 */

/**
 * @typedef {object} Billing
 * @property {() => Promise<import('@api/schema').Plan>} getPlan
 * @property {(tier: import('@api/schema').Tier) => Promise<{status: 'granted' | 'requested'}>} purchase
 * @property {() => Promise<import('@api/schema').Plan>} restore
 */

/**
 * @typedef {object} AppLifecycle
 * @property {() => boolean} isActive
 * @property {(listener: (isActive: boolean) => void) => () => void} subscribe Returns the unsubscribe function.
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribe
 *   Reports the current state first. A connection does not prove that the server is reachable.
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {(keyPrefix: string) => Promise<Array<[string, string]>>} listItems
 */

/**
 * @typedef {object} TokenStorage
 * @property {() => Promise<{accessToken: string, refreshToken: string} | null>} readTokens A rejection is not a sign-out.
 * @property {(tokens: {accessToken: string, refreshToken: string}) => Promise<void>} writeTokens
 * @property {() => Promise<void>} clearTokens
 */

/**
 * @typedef {object} Files
 * @property {(path: string) => string} getUri For `Image` and `VideoPlayer`.
 * @property {(path: string) => Promise<void>} createDirectory Creates parents; excluded from backups.
 * @property {(path: string) => Promise<string[]>} listFiles Paths of a directory's files; empty when it is absent.
 * @property {(path: string) => Promise<number | null>} getFileSize Bytes; null when the file is absent.
 * @property {(path: string) => Promise<string>} hashFile Lower-case hexadecimal SHA-256.
 * @property {(path: string) => Promise<void>} deleteFile Succeeds when the file is absent.
 * @property {() => Promise<number>} getFreeSpace Bytes.
 */

/**
 * Both functions resolve for every HTTP status, and reject on a network
 * failure, a stalled transfer or an abort. `body` is the response text.
 *
 * @typedef {object} Transfers
 * @property {(request: UploadRequest) => Promise<{status: number, body: string}>} uploadFile
 * @property {(request: {url: string, headers: object, fileName: string}) => Promise<{status: number, uri: string | null, body: string | null}>} downloadFile
 *   Saves into the cache directory. `uri` is set for a 2xx status and `body` for any other.
 */

/**
 * A multipart POST: the text `fields` first, then the part named `file`.
 *
 * @typedef {object} UploadRequest
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {Record<string, string>} fields
 * @property {PickedFile} file
 * @property {(fraction: number) => void} [onProgress]
 * @property {AbortSignal} [signal]
 */

/** @typedef {{uri: string, name: string, type: string}} PickedFile */

/** @typedef {'granted' | 'denied' | 'blocked'} PermissionStatus `denied` can be requested; `blocked` needs Settings. */

/** @typedef {PermissionStatus | 'approximate' | 'disabled'} LocationStatus `disabled` is the system-wide switch. */

/**
 * @typedef {object} Permissions
 * @property {() => Promise<PermissionStatus>} checkCamera
 * @property {() => Promise<PermissionStatus>} requestCamera
 * @property {() => Promise<PermissionStatus>} checkMicrophone
 * @property {() => Promise<PermissionStatus>} requestMicrophone
 * @property {() => Promise<LocationStatus>} checkLocation
 * @property {() => Promise<LocationStatus>} requestLocation Also asks for precise location when it is approximate.
 * @property {() => Promise<PermissionStatus>} requestNotifications
 * @property {() => Promise<void>} openSettings
 *   Opens the app's settings, or on Android the system's location switch while that is off.
 */

/**
 * @typedef {object} LocationFix
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} accuracyM Null when the provider reports none.
 * @property {boolean | null} isMocked Null where the platform does not report it.
 * @property {number} timestampMs The provider's time, which can disagree with the phone's clock.
 */

/**
 * @typedef {object} Location
 * @property {(onFix: (fix: LocationFix) => void, onError?: (error: {code: 'permission_denied' | 'unavailable'}) => void) => () => void} watchFixes
 *   Delivers fresh, unfiltered fixes from one shared watch, and returns the unsubscribe function.
 * @property {() => Promise<LocationFix>} getCurrentFix
 */

/**
 * @typedef {object} Notifications
 * @property {(content: {channelName: string, title: string, body: string}) => Promise<void>} startShiftService
 *   Keeps location running in the background. Call it only while the app is active and location is permitted.
 * @property {() => Promise<void>} stopShiftService
 * @property {(content: {id: string, channelName: string, title: string, body: string}) => Promise<void>} showNotification
 */

/**
 * @typedef {object} Sharing
 * @property {(file: {uri: string, type: string, title: string}) => Promise<void>} shareFile Takes a `uri` from `downloadFile`.
 * @property {(content: {message: string, title: string}) => Promise<void>} shareText
 */

/**
 * @typedef {object} Locale
 * @property {() => string[]} getLanguageTags In order of preference.
 * @property {() => string} getCountry ISO 3166-1 alpha-2.
 * @property {() => string} getTimeZone IANA name.
 * @property {(date: Date) => number} getUtcOffsetMinutes -480 for UTC-08:00; follows a change of time zone.
 */

/**
 * Entries carry device details and are redacted like crash reports.
 *
 * @typedef {object} Logger
 * @property {(message: string) => void} logInfo
 * @property {(message: string, error: unknown) => void} logError
 */

/**
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<CameraHandle>} ref
 * @property {boolean} isActive
 * @property {'photo' | 'video'} mode
 * @property {'before' | 'after'} phase
 * @property {boolean} isTorchOn
 * @property {boolean} isAudioEnabled
 * @property {number} zoom 1 is the default field of view.
 * @property {(capabilities: {hasTorch: boolean, minZoom: number, maxZoom: number}) => void} onReady
 * @property {(error: Error) => void} onError
 * @property {object} [style]
 */

/**
 * @typedef {object} CameraHandle
 * @property {(options: {path: string, stampText: string}) => Promise<void>} capturePhoto
 *   Saves an upright JPEG with the stamp band burned in at full resolution.
 * @property {(options: {path: string, maxDurationS: number}) => Promise<void>} recordVideo
 *   Resolves when the MP4 is complete: stopped, at the limit, or interrupted with a partial clip.
 * @property {() => Promise<void>} stopRecording
 */

/** @typedef {{lat: number, lon: number}} Position */

/**
 * @typedef {object} MapViewProps
 * @property {Position[]} fitPositions The camera frames these on mount and when `cameraKey` changes.
 * @property {string} [cameraKey]
 * @property {Array<Position & {id: string, anchor: 'center' | 'bottom', element: import('react').ReactElement}>} [markers]
 *   Drawn as views; at most 100.
 * @property {Array<Position & {id: string, color: string}>} [dots] Drawn by the map; any number.
 * @property {{positions: Position[], color: string}} [route]
 * @property {{top: number, bottom: number}} [insets] Points covered by other views.
 * @property {boolean} isDark
 * @property {(id: string) => void} [onSelect] A marker or dot was pressed.
 * @property {(position: Position) => void} [onPress] The map itself was pressed.
 * @property {() => void} [onError] Tiles failed to load; can fire repeatedly.
 * @property {object} [style]
 */

/**
 * An inline picker.
 *
 * @typedef {object} DateTimePickerProps
 * @property {Date} value
 * @property {'date' | 'time' | 'datetime'} mode
 * @property {boolean} isDark
 * @property {(value: Date) => void} onChange
 */

export {};
