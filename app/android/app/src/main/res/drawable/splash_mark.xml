<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="154" android:viewportHeight="154">
    <group android:translateX="45" android:translateY="45">
        <path android:pathData="M15 0h34a15 15 0 0 1 15 15v34a15 15 0 0 1 -15 15h-34a15 15 0 0 1 -15 -15v-34a15 15 0 0 1 15 -15z" android:fillColor="#FFC629" />
        <path android:pathData="M21 50V15H45V35H21" android:strokeWidth="5" android:strokeColor="#10233F" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M21 35L45 15" android:strokeWidth="3.5" android:strokeColor="#10233F" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
