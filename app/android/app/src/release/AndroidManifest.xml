<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <application>
        <activity android:name=".MainActivity" android:exported="true">
            <!-- Android verifies these against the server's /.well-known/assetlinks.json. -->
            <intent-filter android:autoVerify="true">
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="https" />
                <data android:host="${serverHost}" />
                <data android:pathPrefix="/invite/" />
                <data android:pathPrefix="/reset-password/" />
                <data android:pathPrefix="/scaffolds/" />
            </intent-filter>
        </activity>
    </application>
</manifest>
