// Read when Gradle runs, so that no secret is written into the project.
def releaseKey = ['RELEASE_STORE_FILE', 'RELEASE_STORE_PASSWORD', 'RELEASE_KEY_ALIAS', 'RELEASE_KEY_PASSWORD']
    .collectEntries { setting -> [setting, findProperty(setting) ?: System.getenv(setting)] }
def unsetSettings = releaseKey.findAll { !it.value }.keySet()

android.buildTypes.release.signingConfig = android.signingConfigs.create('release') { key ->
    key.storeFile = releaseKey.RELEASE_STORE_FILE ? file(releaseKey.RELEASE_STORE_FILE) : null
    key.storePassword = releaseKey.RELEASE_STORE_PASSWORD
    key.keyAlias = releaseKey.RELEASE_KEY_ALIAS
    key.keyPassword = releaseKey.RELEASE_KEY_PASSWORD
}

// Before anything is compiled, and only where a release was asked for.
gradle.taskGraph.whenReady { graph ->
    if (unsetSettings && graph.hasTask(project.path + ':preReleaseBuild')) {
        throw new GradleException("A release needs your own signing key. Set ${unsetSettings.join(', ')} " +
            'in ~/.gradle/gradle.properties or in the environment. See docs/building-for-a-phone.md.')
    }
}
