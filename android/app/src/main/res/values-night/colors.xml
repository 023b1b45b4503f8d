<resources>
    <color name="accent">#A5B4FC</color>
    <color name="surface">#161B26</color>
</resources>
