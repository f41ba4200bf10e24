import {useField} from 'formik';
import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {CategoryGrid} from '../../components/CategoryGrid';
import {SelectField, Sheet} from '../../components/ui';
import {getCategory} from '../../data/categories';

export function CategoryField() {
  const [{value}, {touched, error}, {setValue}] = useField('categoryId');
  const [isChoosing, setIsChoosing] = useState(false);
  const category = getCategory(value);

  function chooseCategory(categoryId) {
    setValue(categoryId);
    setIsChoosing(false);
  }

  return (
    <>
      <SelectField
        label="Category"
        value={category?.name}
        leading={
          category && <Image source={category.image} style={styles.image} />
        }
        error={touched ? error : undefined}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title="Category"
        onClose={() => setIsChoosing(false)}>
        <CategoryGrid
          role="radio"
          selectedIds={[value]}
          onPress={chooseCategory}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  image: {width: 22, height: 22},
});
