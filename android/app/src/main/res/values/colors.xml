<resources>
    <color name="navy">#0f1c47</color>
</resources>
