<resources>
    <color name="brand_navy">#10233F</color>
    <color name="brand_yellow">#FFC629</color>
    <color name="brand_blue">#1F4FBF</color>
</resources>
